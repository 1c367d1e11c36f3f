import en from './en.json';
import es from './es.json';

/** Returns `[key, sorted placeholder names]` for each string in `tree`. */
function listPlaceholders(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, [...new Set(value.match(/{{\w+/g))].sort()]]
      : listPlaceholders(value, `${prefix}${name}.`),
  );
}

const english = Object.fromEntries(listPlaceholders(en));
const spanish = Object.fromEntries(listPlaceholders(es));

test('English and Spanish have the same keys', () => {
  expect(Object.keys(spanish).sort()).toEqual(Object.keys(english).sort());
});

test('each Spanish string has the placeholders of its English one', () => {
  expect(spanish).toEqual(english);
});
