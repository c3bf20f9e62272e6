/** Compiles Metro's `require.context(directory)`, which Jest lacks. The directory is listed at run time. */
module.exports = function compileRequireContext({ template }) {
  const buildContext = template.expression(`
    Object.assign((key) => require(DIRECTORY + '/' + key), {
      keys: () =>
        require('node:fs')
          .readdirSync(__dirname + '/' + DIRECTORY, { recursive: true })
          .filter((filePath) => filePath.endsWith('.tsx'))
          .map((filePath) => './' + filePath.replaceAll(require('node:path').sep, '/')),
    })`);
  return {
    visitor: {
      CallExpression(call) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        call.replaceWith(buildContext({ DIRECTORY: call.node.arguments[0] }));
      },
    },
  };
};
