import fc from 'fast-check';
import {createProject} from './project';
import {countProjectBytes, serializeProjects} from './serializeProjects';

const projectsArbitrary = fc.array(
  fc
    .string({unit: fc.constantFrom('a', '"', '\n', 'ä', '€', '🌲', '\ud83c')})
    .map(notes => createProject({id: 'p', name: 'Ridge', createdAt: 1, notes})),
);

describe('serializeProjects', () => {
  it('equals JSON.stringify', () => {
    fc.assert(
      fc.property(projectsArbitrary, projects => {
        expect(serializeProjects(projects)).toBe(JSON.stringify(projects));
      }),
    );
  });
});

describe('countProjectBytes', () => {
  it('equals the UTF-8 length of the JSON', () => {
    fc.assert(
      fc.property(projectsArbitrary, projects => {
        expect(countProjectBytes(projects)).toBe(
          Buffer.byteLength(JSON.stringify(projects)),
        );
      }),
    );
  });
});
