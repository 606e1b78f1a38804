export const DEPARTMENT_ICONS = {
  front: 'room-service-outline',
  kitchen: 'chef-hat',
  spa: 'spa-outline',
  activities: 'diving-snorkel',
  housekeeping: 'broom',
};
