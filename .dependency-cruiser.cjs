/** From the top down. A layer imports only itself and those after it. */
const LAYERS = {
  'server/src': ['cli', 'features', 'domain', 'http', 'platform'],
  mobile: ['app', 'components', 'lib', 'stores'],
};

const downwardOnly = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.slice(1).map((layer, at) => ({
    name: `${layer}-imports-downward`,
    from: { path: `^${root}/${layer}/` },
    to: { path: `^${root}/(${layers.slice(0, at + 1).join('|')})/` },
  })),
);

const keptApart = (from, others) => ({
  name: `${from}-stands-alone`,
  from: { path: `^${from}/` },
  to: { path: `^(${others.join('|')})/` },
});

module.exports = {
  forbidden: [
    ...downwardOnly,
    keptApart('core', ['server', 'mobile', 'dev']),
    keptApart('server', ['mobile', 'dev']),
    keptApart('mobile', ['server', 'dev']),
    { name: 'no-circle-of-files', from: {}, to: { circular: true } },
    {
      name: 'no-circle-of-folders',
      scope: 'folder',
      from: { path: '^(server/src/(features|domain)|mobile/(app|components|lib))/[^/]+$' },
      to: { circular: true },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    includeOnly: '^(core/src|server/src|dev/src|mobile/(app|components|lib|stores))/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${__dirname}/mobile/tsconfig.json` },
    skipAnalysisNotInRules: true,
  },
};
