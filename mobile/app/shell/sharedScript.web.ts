// Has every `import()` fetch the script that the later screens share before its own. The web build
// names that script in the page; Expo's development server makes none.
export {};

/** Metro's hook for `import()`. Expo's version fetches an address once, or again after a failure. */
const metro = globalThis as unknown as { __loadBundleAsync: (address: string) => Promise<void> };

const fetchScript = metro.__loadBundleAsync;
const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-script"]')?.content;

if (shared) {
  // In turn, since a module that runs before what it needs has arrived stays broken.
  metro.__loadBundleAsync = async (address) => {
    await fetchScript(shared);
    await fetchScript(address);
  };
}
