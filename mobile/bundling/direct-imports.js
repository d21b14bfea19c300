// Metro bundles all that an index exports, which would give members the staff's screens of every feature.
// So the web build asks for each name by itself, as `@/events?EventRow`, and gets the file that defines it.
const { readFileSync } = require('node:fs');

const INDEXED = /^(@\/(?!lib\/)|@sports-complex\/contract$)/;
const RE_EXPORT = /export (?:\*|\{([^}]*)\}) from '([^']+)'/g;

function splitImports({ types }) {
  function split(statement) {
    if (!INDEXED.test(statement.source?.value ?? '') || !statement.specifiers?.length) return statement;
    return statement.specifiers.map((specifier) => {
      const { name } = specifier.imported ?? specifier.local;
      return {
        ...statement,
        specifiers: [specifier],
        source: types.stringLiteral(`${statement.source.value}?${name}`),
      };
    });
  }
  return { visitor: { Program: { exit: ({ node }) => void (node.body = node.body.flatMap(split)) } } };
}

const sources = new Map();

function sourceOf(file) {
  if (!sources.has(file)) sources.set(file, readFileSync(file, 'utf8'));
  return sources.get(file);
}

function findDefinition(context, request, name) {
  const module = context.resolveRequest(context, request, 'web');
  const source = sourceOf(module.filePath);
  if (new RegExp(`export (async )?(const|function|class) ${name}\\b`).test(source)) return module;
  for (const [, names, from] of source.matchAll(RE_EXPORT)) {
    if (names && !names.split(',').some((listed) => listed.trim() === name)) continue;
    const found = findDefinition({ ...context, originModulePath: module.filePath }, from, name);
    if (found) return found;
  }
}

function resolveDirectImport(context, request) {
  const [index, name] = request.split('?');
  if (!name || !INDEXED.test(index)) return undefined;
  return findDefinition(context, index, name) ?? context.resolveRequest(context, index, 'web');
}

module.exports = { resolveDirectImport, splitImports };
