export const ROOM_LOOKS = {
  none: { tone: 'neutral' },
  dnd: { tone: 'danger', icon: 'minus-circle-outline' },
  clean_requested: { tone: 'warning', icon: 'broom' },
};
