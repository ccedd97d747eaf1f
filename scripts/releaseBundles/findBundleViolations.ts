export interface ReleaseBundle {
  bytecodeByteCount: number;
  /** The bundled modules, relative to the project root, with `/` as separator. */
  sourceFiles: string[];
}

const MAX_BYTECODE_BYTE_COUNT = 9_000_000;

const FORBIDDEN_DIRECTORIES = [
  'dev/',
  'test/',
  'node_modules/react-native-web/',
];

/** Returns one message for each reason why `bundle` must not be released. */
export function findBundleViolations(bundle: ReleaseBundle): string[] {
  const violations = bundle.sourceFiles
    .filter(sourceFile =>
      FORBIDDEN_DIRECTORIES.some(directory => sourceFile.startsWith(directory)),
    )
    .map(sourceFile => `Bundle contains the development module ${sourceFile}`);
  if (bundle.bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `Bytecode size of ${bundle.bytecodeByteCount} bytes exceeds the limit of ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return violations;
}
