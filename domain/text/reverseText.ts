export function reverseText(text: string): string {
  return Array.from(text).reverse().join('');
}
