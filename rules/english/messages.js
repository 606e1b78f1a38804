export const messages = {
  message_too_long: 'At most 2,000 characters',
  nothing_said: 'Write a message first',
  department_missing: 'Say which department this is for',
  thread_missing: 'Say which thread or guest this is for',
  message_not_in_thread: 'Name a message in this thread',
  unread_message: 'There is a new message. Please read it first',
  same_department: 'Choose another department',
  nothing_to_pass: 'These messages have been answered or passed on in the meantime',
  guest_cannot_read: 'This guest can’t sign in, so would never see it',
  end_has_passed: 'Choose a time that is still to come',
  not_a_photo: 'That file isn’t a photo we can read. Try a JPEG or PNG',
  photo_too_large: 'A photo can be at most {{megapixels}} megapixels',
};
