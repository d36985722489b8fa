/** Titles of the steps that several shape types have. */
export const PYTHAGORAS = 'Use Pythagoras’ theorem';
export const LAW_OF_SINES = 'Use the law of sines';
export const LAW_OF_COSINES = 'Use the law of cosines';
export const AREA_FORMULA = 'Use the area formula';
export const FROM_AREA = 'Rearrange the area formula';
export const ADD_SIDES = 'Add the sides';
export const FROM_PERIMETER = 'Rearrange the perimeter formula';
export const SINE_RATIO = 'Use sine = opposite / hypotenuse';
export const COSINE_RATIO = 'Use cosine = adjacent / hypotenuse';
export const TANGENT_RATIO = 'Use tangent = opposite / adjacent';
export const SUPPLEMENTARY = 'Angles between parallel sides add up to 180°';
export const QUADRATIC = 'Solve the quadratic equation from the perimeter and the area';
export const FROM_INRADIUS = 'Use the right triangle at the incentre';
export const AREA_AND_COSINES = 'Combine the area formula with the law of cosines';
export const AREA_FROM_ANGLE = 'Use two sides and the angle between them';
export const SIDE_FROM_COSINES = 'Solve the law of cosines for a side';
export const EQUAL_BASE_ANGLES = 'The equal base angles share what the apex leaves';
export const HALVED_BASE = 'The height halves the base, so use Pythagoras’ theorem';
