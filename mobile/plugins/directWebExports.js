const { readFileSync } = require('node:fs')

const INDEX = readFileSync(require.resolve('react-native-web/dist/index.js'), 'utf8')
const MODULES = new Map(
  [...INDEX.matchAll(/default as (\w+) } from '\.\/(.+?)'/g)].map(([, name, file]) => [
    name,
    `react-native-web/dist/${file}`,
  ]),
)

// The preset may already have turned the first into the second.
const NAMES_OF_INDEX = ['react-native', 'react-native-web/dist/index']

const isMemberRead = ({ key, parent }) =>
  key === 'object' && parent.type === 'MemberExpression' && !parent.computed

/**
 * A Babel plugin for the web build. Expo's preset points each `import` from react-native at its own
 * module, but not a CommonJS `rn.View`. One of those ships and runs all of react-native-web.
 */
module.exports = ({ template }) => ({
  visitor: {
    VariableDeclarator(path) {
      const { id, init } = path.node
      const source = init?.callee?.name === 'require' && init.arguments[0]?.value
      if (!NAMES_OF_INDEX.includes(source) || id.type !== 'Identifier') return
      const uses = path.scope.getBinding(id.name).referencePaths
      if (!uses.every(isMemberRead)) return
      for (const { parentPath: read } of uses) {
        const file = MODULES.get(read.node.property.name)
        read.replaceWith(template.expression.ast(file ? `require('${file}').default` : 'undefined'))
      }
      path.remove()
    },
  },
})
