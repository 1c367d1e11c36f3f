const RELATIVE_REQUIRE = /\brequire\(['"](\.[^'"]+)['"]\)/g;

/**
 * src/ loads large modules on first use with an inline `require`. Metro and
 * Vite's build support that; Vite's dev server needs each one as an import.
 */
export const inlineRequirePlugin = {
  name: 'inline-require',
  apply: 'serve',
  transform: {
    filter: { id: { exclude: /node_modules|\.cache/ }, code: 'require(' },
    handler(code) {
      const imports = [];
      const body = code.replace(RELATIVE_REQUIRE, (match, specifier) => {
        const name = `requiredModule${imports.length}`;
        imports.push(`import * as ${name} from '${specifier}';`);
        return name;
      });
      return { code: [body, ...imports].join('\n'), map: null };
    },
  },
};
