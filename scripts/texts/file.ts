export const file = (path: string, lines: string[]) => ({ path, content: `${lines.join("\n")}\n` });
