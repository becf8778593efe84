export interface Message {
  tone: 'success' | 'warning' | 'neutral';
  icon: 'mark' | 'calendar' | 'clock' | 'warning';
  heading: string;
  body: string;
}

/** Includes a message for every `BookingRefusal` and every `BookingState`. */
export const MESSAGES = {
  booked: {
    tone: 'success',
    icon: 'mark',
    heading: 'Booked',
    body: 'See you there. Your confirmation comes by e-mail, with a calendar file and a link to cancel.',
  },
  class_full: {
    tone: 'warning',
    icon: 'warning',
    heading: 'Class full',
    body: 'Sorry, every place is taken. Choose another class, or look again later in case someone cancels.',
  },
  booking_closed: {
    tone: 'warning',
    icon: 'clock',
    heading: 'Booking has closed',
    body: 'It is too late to book this class online. Ask the studio whether there is still room.',
  },
  booking_disabled: {
    tone: 'neutral',
    icon: 'calendar',
    heading: 'Online booking is off',
    body: 'The studio is not taking bookings online at the moment. Contact them to ask for a place.',
  },
  not_published: {
    tone: 'warning',
    icon: 'calendar',
    heading: 'Class not available',
    body: 'This class is not on the booking page any more. Please choose another.',
  },
  session_cancelled: {
    tone: 'warning',
    icon: 'calendar',
    heading: 'Class cancelled',
    body: 'Sorry, the studio has cancelled this class.',
  },
  too_many_bookings: {
    tone: 'warning',
    icon: 'clock',
    heading: 'Too many bookings today',
    body: 'This e-mail address has reached its limit for one day. Try again tomorrow, or contact the studio.',
  },
  no_sessions: {
    tone: 'neutral',
    icon: 'calendar',
    heading: 'No classes to book yet',
    body: 'New classes appear here as soon as the studio publishes them. Please look again soon.',
  },
  confirm_cancellation: {
    tone: 'neutral',
    icon: 'calendar',
    heading: 'Cancel your booking?',
    body: 'Your place goes to whoever books next. To keep it, just close this page.',
  },
  booking_cancelled: {
    tone: 'neutral',
    icon: 'calendar',
    heading: 'Booking cancelled',
    body: 'Your place is free for someone else. You are welcome to book again.',
  },
  session_started: {
    tone: 'neutral',
    icon: 'clock',
    heading: 'This class has started',
    body: 'The booking can no longer be cancelled online. Contact the studio if you need help.',
  },
  unknown_cancel_link: {
    tone: 'neutral',
    icon: 'warning',
    heading: 'This link no longer works',
    body: 'The class or the booking may have been removed. Open the whole link from your e-mail, or contact the studio.',
  },
  not_found: {
    tone: 'neutral',
    icon: 'warning',
    heading: 'Page not found',
    body: 'Check the address for a typing mistake, or ask the studio for its current booking link.',
  },
  rate_limited: {
    tone: 'warning',
    icon: 'clock',
    heading: 'Too many tries',
    body: 'A lot of requests have come from your network. Wait a minute, then try again.',
  },
  failed: {
    tone: 'warning',
    icon: 'warning',
    heading: 'Something went wrong',
    body: 'Please try again in a moment. Trying again never books you twice.',
  },
} satisfies Record<string, Message>;

export const FIELD_ERRORS = {
  name: 'Enter your name, in up to 60 characters.',
  email: 'Enter an e-mail address such as name@example.com.',
};
