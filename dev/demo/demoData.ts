export const DEMO_OWNER_EMAIL = 'owner@demo.example';
export const DEMO_ASSISTANT_EMAIL = 'assistant@demo.example';
export const DEMO_STUDIO = { name: 'Willow Hall', currency: 'GBP', timeZone: 'Europe/London' };

export const DEMO_NAMES = [
  'Aisha Rahman',
  'Ben Okafor',
  'Chloé Martin',
  'Dan Whitlock',
  'Elif Kaya',
  'Freya Lund',
  'Gus Pereira',
  'Hana Sato',
  'Imogen Price',
  'Jonas Weber',
  'Kavya Nair',
  'Liam Doherty',
  'Marta Nowak',
  'Noor Haddad',
  'Oscar Bell',
  'Priya Shah',
  'Quinn Avery',
  'Rosa Iglesias',
  'Sam Adeyemi',
  'Tess Holloway',
  'Umar Siddiqui',
  'Vera Lindqvist',
  'Will Ashby',
  'Yasmin Cole',
];

export const DEMO_NOTES: Record<string, string> = {
  'Ben Okafor': 'Left knee: no deep lunges',
  'Marta Nowak': 'Second trimester. Offer a bolster.',
};

/** `dayOffset` is the class's weekday relative to the day on which the demo is created. */
export const DEMO_CLASSES = [
  {
    title: 'Vinyasa 60',
    dayOffset: 0,
    startTime: '18:00',
    durationMin: 60,
    capacity: 12,
    price: 800,
    colour: '#818CF8',
    location: 'Main hall',
  },
  {
    title: 'Mat Pilates',
    dayOffset: 0,
    startTime: '09:30',
    durationMin: 45,
    capacity: 10,
    price: 900,
    colour: '#38BDF8',
    location: 'Studio 2',
  },
  {
    title: 'Yin by candlelight',
    dayOffset: 0,
    startTime: '20:30',
    durationMin: 75,
    capacity: 14,
    price: 1000,
    colour: '#F472B6',
    location: 'Main hall',
  },
  {
    title: 'Barre basics',
    dayOffset: 1,
    startTime: '10:00',
    durationMin: 50,
    capacity: 12,
    price: 900,
    colour: '#C084FC',
    location: 'Studio 2',
  },
  {
    title: 'Gentle stretch',
    dayOffset: 3,
    startTime: '12:15',
    durationMin: 45,
    capacity: 16,
    price: 700,
    colour: '#2DD4BF',
    location: 'Main hall',
  },
  {
    title: 'Power flow',
    dayOffset: 5,
    startTime: '19:00',
    durationMin: 60,
    capacity: 12,
    price: 800,
    colour: '#FB923C',
    location: 'Main hall',
  },
];
