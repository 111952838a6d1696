/** Shared by all rows of the plant overview, so that their cards line up. */
export const START_PANE_RATIO = 0.38;
