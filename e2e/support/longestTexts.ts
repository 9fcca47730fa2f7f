/** 40 code points, the limit of a display name. */
export const longestName = 'Maximiliane Featherstonehaugh-Villalobos';
/** 80 code points, the limit of a room's title. */
export const longestRoomTitle =
  'Deadline day: every rumour from the past eleven hours ranked from solid to silly';
