declare module 'xcode' {
  export function project(file: string): {
    parseSync(): {
      hash: {project: {objects: Record<string, Record<string, unknown>>}};
    };
  };
}
