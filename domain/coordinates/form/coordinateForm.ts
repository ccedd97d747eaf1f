import {z} from 'zod';
import type {Axis} from '../axis';
import {COORDINATE_FORMAT_IDS} from '../formatList';

export const coordinateFormSchema = z.object({
  formatId: z.enum(COORDINATE_FORMAT_IDS).catch('dm'),
  /** The latitude, the easting, or the whole text of a format with one field. */
  firstField: z.string().catch(''),
  /** The longitude or the northing. */
  secondField: z.string().catch(''),
  latHemisphere: z.enum(['N', 'S']).catch('N'),
  lonHemisphere: z.enum(['E', 'W']).catch('E'),
  /**
   * The unrounded point that filled the fields; empty once they are edited. It
   * keeps a change of format from moving the point.
   */
  exactCoordinate: z.string().catch(''),
});

export type CoordinateForm = z.infer<typeof coordinateFormSchema>;
export type FieldName = 'firstField' | 'secondField';

export const FIELD_AXES: Record<FieldName, Axis> = {
  firstField: 'lat',
  secondField: 'lon',
};
