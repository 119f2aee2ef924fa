/** Large enough for a gloved finger. */
export const FIELD_TOUCH_SIZE = 60;
