// Bugsnag's Expo notifier runs on phones only, and the web build talks to no host but its server.
export function startCrashReports(): void {}

export function reportCrash(error: unknown): void {
  console.error(error);
}

export function reportFailedCall(): void {}
