const {transform} = require('@svgr/core');
const {createTransformer} = require('babel-jest');

const babelTransformer = createTransformer();

/** Compiles an .svg file to a component, as Metro's SVG transformer does. */
module.exports = {
  process(source, filePath, options) {
    const componentSource = transform.sync(source, {
      native: true,
      plugins: ['@svgr/plugin-jsx'],
    });
    return babelTransformer.process(componentSource, filePath, options);
  },
};
