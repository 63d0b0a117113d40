import { splitBundle } from './splitBundle';

test('the runtime and the first screen go first, whole, and the app starts after every module', () => {
  const lines = [
    ['runtime();', ''],
    ['__d(wird);', '/src/screens/wird/WirdScreen.tsx'],
    ['__d(function () {', '/node_modules/react-dom/client.js'],
    ['reactDom });', ''],
    ['__d(verses);', ''],
    ['__d(home);', '/src/screens/home/HomeScreen.tsx'],
    ['__r(0);', ''],
    ['//# sourceMappingURL=index.js.map', ''],
  ];
  expect(splitBundle(lines.map(([code]) => code).join('\n'), (line) => lines[line][1])).toEqual({
    early: '//# allFunctionsCalledOnLoad\nruntime();\n__d(function () {\nreactDom });\n__d(home);',
    rest: '__d(wird);\n__d(verses);\n__r(0);',
  });
});

test('a source map that names none of the first screen fails the build', () => {
  expect(() => splitBundle('runtime();\n__d(home);\n__r(0);', () => '')).toThrow('No module');
});
