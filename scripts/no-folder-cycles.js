import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import ts from 'typescript';

/** Each folder or file directly under `src` or `src/features` counts as one. */
function folderOf(src, path) {
  const [top, feature] = relative(src, path)
    .replace(/(\.web)?\.tsx?$/, '')
    .split(sep);
  return top === 'features' ? `features/${feature}` : top;
}

function importedFolder(src, file, specifier) {
  if (specifier.startsWith('@/')) return folderOf(src, join(src, specifier.slice(2)));
  if (specifier.startsWith('.')) return folderOf(src, resolve(dirname(file), specifier));
}

/** The server's `Context` type names the queue, whose workers take a `Context` in turn. */
const CONTEXT_TYPE = /^import type .* from '[./]+\/context';$/gm;

function readGraph(src) {
  const graph = new Map();
  for (const name of readdirSync(src, { recursive: true })) {
    if (!/\.tsx?$/.test(name) || /\.test\.|\b(testing|__mocks__)[\\/]/.test(name)) continue;
    const file = join(src, name);
    const from = folderOf(src, file);
    const text = readFileSync(file, 'utf8').replace(CONTEXT_TYPE, '');
    if (!graph.has(from)) graph.set(from, new Set());
    for (const { fileName } of ts.preProcessFile(text).importedFiles) {
      const to = importedFolder(src, file, fileName);
      if (to && to !== from) graph.get(from).add(to);
    }
  }
  return graph;
}

/** A map's iteration reaches the entries added during it, which makes this breadth first. */
function shortestPath(graph, start, end) {
  const paths = new Map([[start, [start]]]);
  for (const [folder, path] of paths) {
    for (const next of graph.get(folder) ?? []) {
      if (!paths.has(next)) paths.set(next, [...path, next]);
    }
  }
  return paths.get(end);
}

const graphs = new Map();

/** An ESLint rule. `import/no-cycle` sees only files, and two folders can be in a cycle without any. */
export const noFolderCycles = {
  meta: { type: 'problem', schema: [{ type: 'string' }] },
  create(context) {
    const [src] = context.options;
    if (!graphs.has(src)) graphs.set(src, readGraph(src));
    const graph = graphs.get(src);
    const from = folderOf(src, context.filename);

    function check(node) {
      const to = node.source && importedFolder(src, context.filename, String(node.source.value));
      const isContextType = to === 'context' && node.importKind === 'type';
      const back = to && to !== from && !isContextType && shortestPath(graph, to, from);
      if (!back) return;
      const cycle = [from, ...back].join(' → ');
      context.report({
        node,
        message: `Folders import each other: ${cycle}. Move the shared part down.`,
      });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};
