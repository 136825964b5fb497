import { type Axis, MAX_DEGREES } from './coordinates';
import { normalizeNumberText } from '../units/parseDecimal';

export type CoordinateResult =
  { ok: true; value: number } | { ok: false; reason: 'empty' | 'notACoordinate' | 'outOfRange' };

export interface Angle {
  degrees: number;
  /** The axis that its hemisphere letter implies, or `null` without a letter. */
  axis: Axis | null;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  componentCount: number;
}

const HEMISPHERE_AXES: Record<string, Axis> = { N: 'lat', S: 'lat', E: 'lon', W: 'lon' };
const ANGLE_PATTERN = /^([NSEW]?)\s*([+-]?)([^NSEW]+)([NSEW]?)$/;
const COMPONENT_SEPARATOR_PATTERN = /[\s°º˚'‘’′´"“”″]+/;
const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^(?:\d+(?:\.\d*|,\d+)?|\.\d+)$/;

/** Parses degrees with optional minutes and seconds, and a sign or a hemisphere letter. */
export function parseAngle(text: string): Angle | null {
  const [, prefix = '', sign = '', body = '', suffix = ''] =
    ANGLE_PATTERN.exec(normalizeNumberText(text).toUpperCase()) ?? [];
  const hemisphere = prefix + suffix;
  const hasConflictingSigns = hemisphere.length > 1 || (sign === '-' && /[NE]/.test(hemisphere));
  const components = body.split(COMPONENT_SEPARATOR_PATTERN).filter(Boolean);
  const hasValidComponents = components.every((component, index) =>
    (index === components.length - 1 ? DECIMAL_PATTERN : INTEGER_PATTERN).test(component),
  );
  if (hasConflictingSigns || !hasValidComponents || components.length > 3) {
    return null;
  }

  const [degrees, minutes = 0, seconds = 0] = components.map((component) =>
    Number(component.replace(',', '.')),
  );
  if (degrees === undefined || minutes >= 60 || seconds >= 60) {
    return null;
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return {
    degrees: sign === '-' || /[SW]/.test(hemisphere) ? 0 - magnitude : magnitude,
    axis: HEMISPHERE_AXES[hemisphere] ?? null,
    componentCount: components.length,
  };
}

export function validateAngle(angle: Angle | null, axis: Axis): CoordinateResult {
  if (angle === null || (angle.axis !== null && angle.axis !== axis)) {
    return { ok: false, reason: 'notACoordinate' };
  }
  if (Math.abs(angle.degrees) > MAX_DEGREES[axis]) {
    return { ok: false, reason: 'outOfRange' };
  }
  return { ok: true, value: angle.degrees };
}

/** Parses the text of a latitude or a longitude field. */
export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  return text.trim() === ''
    ? { ok: false, reason: 'empty' }
    : validateAngle(parseAngle(text), axis);
}
