export const NORTH_EASTERN_STATES =
  'Arunachal Pradesh, Manipur, Meghalaya, Mizoram, Nagaland, Sikkim, Tripura'.split(', ');

export const LARGER_STATES =
  `Andhra Pradesh, Assam, Bihar, Chhattisgarh, Gujarat, Haryana, Himachal Pradesh, Jharkhand,
  Karnataka, Kerala, Madhya Pradesh, Maharashtra, Odisha, Punjab, Rajasthan, Tamil Nadu, Telangana,
  Uttar Pradesh, Uttarakhand, West Bengal`.split(/,\s+/);

/** With the Union Territories that releases report on by themselves. */
export const STATES = [
  ...NORTH_EASTERN_STATES,
  ...LARGER_STATES,
  'Goa',
  'Kashmir',
  'Ladakh',
  'Puducherry',
  'Lakshadweep',
  'Andaman',
];
