const UNUSED_TAGS = ['integration', 'health'];

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  // A mutation invalidates the queries that share its OpenAPI tag.
  tag: true,
  useUnknown: true,
  filterEndpoints: (_name, { operation }) =>
    !operation.tags?.some((tag) => UNUSED_TAGS.includes(tag)),
};
