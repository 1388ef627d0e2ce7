/** A phone rejects a string outside `<Text>`. Neither the test renderer nor a browser does. */
export function findStringsOutsideText(node, parentType = 'View'): string[] {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  const hostType = typeof node.type === 'string' ? node.type : parentType;
  return node.children.flatMap((child) => findStringsOutsideText(child, hostType));
}
