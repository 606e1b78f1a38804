export const TOPIC_ICONS = {
  wifi: 'wifi',
  boats: 'ferry',
  emergency: 'lifebuoy',
  other: 'palm-tree',
};
