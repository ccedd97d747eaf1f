import {findBundleViolations} from './findBundleViolations';

const VALID_BUNDLE = {bytecodeByteCount: 9_000_000, sourceFiles: ['index.js']};

describe('findBundleViolations', () => {
  it('accepts app code at the size limit', () => {
    expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
  });

  it('reports bytecode above 9 MB', () => {
    const bundle = {...VALID_BUNDLE, bytecodeByteCount: 9_000_001};

    expect(findBundleViolations(bundle)).toEqual([
      expect.stringContaining('9000001 bytes'),
    ]);
  });

  it.each([
    'dev/main.tsx',
    'test/setup/fastCheck.js',
    'node_modules/react-native-web/dist/index.js',
  ])('reports %s', sourceFile => {
    const bundle = {...VALID_BUNDLE, sourceFiles: [sourceFile]};

    expect(findBundleViolations(bundle)).toEqual([
      expect.stringContaining(sourceFile),
    ]);
  });

  it("accepts a library's own dev directory", () => {
    const bundle = {
      ...VALID_BUNDLE,
      sourceFiles: ['node_modules/library/dev/index.js'],
    };

    expect(findBundleViolations(bundle)).toEqual([]);
  });
});
