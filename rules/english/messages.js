export const messages = {
  message_too_long: 'At most 2,000 characters',
  nothing_said: 'Write a message first',
  department_missing: 'Say which department this is for',
  thread_missing: 'Say which thread this answers',
  message_not_in_thread: 'Name a message in this thread',
  unread_message: 'There is a new message. Please read it first',
  not_a_photo: 'That file isn’t a photo we can read. Try a JPEG or PNG',
  photo_too_large: 'A photo can be at most {{megapixels}} megapixels',
};
