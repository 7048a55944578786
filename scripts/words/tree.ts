/** Words as the JSON files hold them, by file: `{ "core/kinds": { "uscis-rfe": { "title": "..." } } }`. */
export type Tree = { [name: string]: Text | Tree } | Tree[];

/** What is translated as one piece. A list stays whole, so that its lines cannot slip out of order. */
export type Text = string | string[];

/** Texts by key, such as `core/kinds.uscis-rfe.title`. */
export type Texts = Map<string, Text>;

const isText = (node: unknown): node is Text =>
  typeof node === 'string' || (Array.isArray(node) && node.every((line) => typeof line === 'string'));

export function textsOf(tree: Tree, prefix = ''): Texts {
  return new Map(
    Object.entries(tree).flatMap(([name, node]): [string, Text][] =>
      isText(node) ? [[prefix + name, node]] : [...textsOf(node ?? {}, `${prefix}${name}.`)],
    ),
  );
}

/** The texts in the shape and key order of `model`. Keys that `model` lacks are dropped. */
export function shapedLike(model: Tree, texts: Texts, prefix = ''): Tree {
  const entries = Object.entries(model).map(
    ([name, node]) =>
      [name, isText(node) ? texts.get(prefix + name) : shapedLike(node, texts, `${prefix}${name}.`)] as const,
  );
  if (Array.isArray(model)) return entries.map(([, node]) => node as Tree);
  const filled = entries.filter(([, node]) => node !== undefined && textsOf({ node }).size > 0);
  return Object.fromEntries(filled) as Tree;
}
