import type { TNode } from 'react-native-render-html';

export function extractText(node: TNode): string {
  return node.type === 'text' ? node.data : node.children.map(extractText).join('');
}
