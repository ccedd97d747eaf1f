import type {ParsedTemplate, TemplateAxis} from './parseTemplate';

export interface RenderedTemplate {
  /** The template as written, with digits in place of its fields. */
  text: string;
  /** The same, one axis per line. */
  lines: string[];
}

/** `axisDigits` holds the digits of each field of each axis. */
export function renderTemplate(
  {source, axes, utmZone}: ParsedTemplate,
  axisDigits: readonly (readonly string[])[],
): RenderedTemplate {
  const lines = axes.map((axis, index) =>
    renderAxis(source, axis, axisDigits[index]),
  );
  let text = '';
  let offset = 0;
  axes.forEach(({range}, index) => {
    text += source.slice(offset, range.start) + lines[index];
    offset = range.end;
  });
  return {
    text: text + source.slice(offset),
    lines: utmZone ? [`${utmZone} ${lines[0]}`, lines[1]] : lines,
  };
}

function renderAxis(
  source: string,
  {range, fields}: TemplateAxis,
  fieldDigits: readonly string[],
): string {
  let line = '';
  let offset = range.start;
  fields.forEach((field, index) => {
    const prefix = source.slice(offset, field.range.start);
    // Spaces around a decimal point are dropped; a space in its place is kept.
    line += field.role === 'decimals' ? prefix.trim() || prefix : prefix;
    line += fieldDigits[index];
    offset = field.range.end;
  });
  return line + source.slice(offset, range.end);
}
