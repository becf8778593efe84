export const sync = {
  banner: {
    offline_zero: 'Offline · check-in still works',
    offline_one: 'Offline · {{count}} pending, safe on this phone',
    offline_other: 'Offline · {{count}} pending, safe on this phone',
    weak_zero: 'Offline, weak signal · check-in still works',
    weak_one: 'Offline, weak signal · {{count}} pending',
    weak_other: 'Offline, weak signal · {{count}} pending',
    slow_one: 'Still sending · {{count}} pending',
    slow_other: 'Still sending · {{count}} pending',
    failing_zero: 'Can’t sync · check-in still works',
    failing_one: 'Can’t sync · {{count}} pending, safe on this phone',
    failing_other: 'Can’t sync · {{count}} pending, safe on this phone',
    expired_zero: 'Sync paused',
    expired_one: 'Sync paused · {{count}} pending',
    expired_other: 'Sync paused · {{count}} pending',
    attention_one: '{{count}} thing needs attention',
    attention_other: '{{count}} things need attention',
    unsaved: 'This phone couldn’t save. Keep the app open and free up some space.',
  },
  bannerAction: { attention: 'View', expired: 'Sign in again', unsaved: 'Retry' },
  sending: 'Sending',
  sendFailed: 'Sending failed. Your changes are kept on this phone.',
  signInAgain: {
    title: 'Sign in again',
    message_zero: 'Your sign-in has run out. Nothing on this phone is lost.',
    message_one:
      'Your sign-in has run out. {{count}} change is safe on this phone, and is sent once you sign in with the same address.',
    message_other:
      'Your sign-in has run out. {{count}} changes are safe on this phone, and are sent once you sign in with the same address.',
  },
  firstLoad: {
    loading: {
      title: 'Getting your studio',
      message: 'Once it’s on this phone, check-in works with no signal.',
    },
    offline: {
      title: 'Connect to get your studio',
      message:
        'Your diary and members aren’t on this phone yet. They’ll load as soon as you’re online.',
    },
    failed: {
      title: 'Your studio didn’t load',
      message: 'The server had a problem. Nothing is lost; try again in a moment.',
    },
    pending_one: '{{count}} unsent change is safe on this phone.',
    pending_other: '{{count}} unsent changes are safe on this phone.',
  },
  accessEnded: {
    title: 'Your access has ended',
    message: 'You’ve been taken off this studio’s team, or the studio has been deleted.',
    unsent_one:
      '{{count}} entry may not have reached the studio. Pass it on to the owner before you continue.',
    unsent_other:
      '{{count}} entries may not have reached the studio. Pass them on to the owner before you continue.',
    more_one: 'The shared list has {{count}} more.',
    more_other: 'The shared list has {{count}} more.',
    share: 'Share the list',
    shareHeading: 'These Stamproll entries from {{email}} may not have reached the studio:',
    continue: 'Continue',
    confirmTitle: 'Remove the list from this phone?',
    confirmMessage: 'It can’t be brought back. Make sure the owner has it first.',
    confirm: 'Remove and continue',
  },
  attention: {
    title: 'Needs attention',
    emptyTitle: 'All clear',
    emptyMessage: 'If a change can’t be saved, or two phones disagree, you’ll find it here.',
    refusedHeading: 'Not saved',
    reviewHeading: 'To review',
    help: {
      refused: {
        title: 'Not saved',
        text: 'Something changed on another phone before your entry arrived. Retry once that is put right, or discard the entry. It holds nothing else up.',
      },
      review: {
        title: 'To review',
        text: 'When two phones disagree, the entry that arrives last wins. The owner is shown any money or stamp that this affects.',
      },
      offline: {
        title: 'No signal',
        text: 'Entries wait on this phone, and are sent when the app is open and back online.',
      },
    },
  },
  refused: {
    entered: 'Entered {{time}}',
    payment: 'Not counted',
    ownerTold: 'The owner has been told about this payment.',
    discard: 'Discard',
    discardTitle: 'Discard this entry?',
    discardMessage: '“{{summary}}” won’t be recorded.',
    refusedAgain: 'Still not saved. {{reason}}',
    retryQueued: 'It will be sent again when this phone can sync.',
    retrySaved: 'Saved.',
  },
  write: {
    attendances: { set: 'Check in {{memberName}}' },
    bookings: { set: 'Book {{memberName}} in', update: 'Cancel {{memberName}}’s booking' },
    classTemplates: {
      set: 'Add a class template',
      update: 'Change a class template',
      delete: 'Delete a class template',
    },
    members: {
      set: 'Add {{memberName}}',
      update: 'Change {{memberName}}’s details',
      delete: 'Delete {{memberName}}',
    },
    payments: { set: 'Settle {{memberName}}’s dues', delete: 'Void a settlement' },
    reviews: { update: 'Restore {{memberName}}’s payment' },
    sessions: { set: 'Add a session', update: 'Change a session', delete: 'Delete a session' },
    stampCards: {
      set: 'Sell a stamp card to {{memberName}}',
      update: 'Change when {{memberName}}’s card expires',
    },
    stampCardTemplates: {
      set: 'Add a stamp card template',
      update: 'Change a stamp card template',
      delete: 'Delete a stamp card template',
    },
    stampEvents: { set: 'Adjust {{memberName}}’s stamps' },
    studios: { update: 'Change the studio’s settings' },
    editNotes: 'Change {{memberName}}’s notes',
    enterLegacyCard: 'Enter {{memberName}}’s existing card',
    quotedNotes: '“{{notes}}”',
    sessionStatus: {
      cancelled: 'Cancel a session',
      closed: 'Close a session',
      scheduled: 'Reopen a session',
    },
    unattend: 'Undo {{memberName}}’s check-in',
    unknownMember: 'a member',
    voidSale: 'Void {{memberName}}’s card sale',
  },
  review: {
    deletedMember: 'A deleted member',
    keep: 'Keep',
    restore: 'Restore',
    record: 'Record it',
    dismiss: 'Dismiss',
    dismissTitle: 'Leave this payment uncounted?',
    dismissMessage: 'It will leave this list. It isn’t in your takings unless you enter it again.',
    entry: {
      removed: 'Not counted',
      due: 'Was due',
      overlap: 'Taken off the class',
      replacement: 'Recorded instead',
      kept: 'Kept',
    },
    noPayment: 'Removed, with nothing in its place',
    kept: 'Marked as reviewed.',
    restored: 'The payment is recorded.',
    choice: 'Keep leaves things as they are; Restore records {{payment}} instead.',
    paymentReplaced: {
      title: '{{name}}’s payment was replaced',
      message: 'A phone that hadn’t seen this payment changed it.',
    },
    paymentRefused: {
      title: '{{name}}’s payment wasn’t saved',
      message: 'The money was taken, but it isn’t in your takings.',
    },
    settledDueChanged: {
      title: '{{name}}’s settled due was changed',
      message:
        'Money had already been paid towards this due. It now covers other dues or shows as credit. If you give it back, void the settlement on their profile.',
    },
    stampUnavailable: {
      title: '{{name}} had no stamp left',
      message:
        'Their card had no stamp to give by the time this check-in arrived. They are still checked in.',
    },
    sessionRestored: {
      title: 'A cancelled session is back on',
      message:
        '{{name}} was checked in on a phone that hadn’t seen the cancellation, so the session is in the diary again.',
    },
    mergeOverlap: {
      title: '{{name}} was in one class twice',
      message:
        'Both merged records had a payment for this class, and a class holds one for each person.',
    },
    surplus: {
      cash: 'The extra cash still counts in your takings.',
      card: 'The extra card payment still counts in your takings.',
      stamp: 'The extra stamp is back on its card.',
      due: 'The extra due is no longer owed.',
      free: 'No money or stamp is affected.',
    },
    afterClosing: 'It was entered after the session had closed.',
  },
};
