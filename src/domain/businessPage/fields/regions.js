// Regular expression alternatives for the states and provinces in addresses.

export const AUSTRALIAN_STATES =
  'ACT|NSW|NT|QLD|SA|TAS|VIC|WA|Qld|Tas|Vic|New South Wales|' +
  'Northern Territory|Queensland|South Australia|Tasmania|Victoria|' +
  'Western Australia';

export const CANADIAN_PROVINCES =
  'AB|BC|MB|NB|NL|NS|NT|NU|ON|PE|QC|SK|YT|Alberta|British Columbia|Manitoba|' +
  'New Brunswick|Newfoundland|Nova Scotia|Ontario|Prince Edward Island|' +
  'Qu[eé]bec|Saskatchewan|Yukon';

export const US_STATES =
  'AK|AL|AR|AZ|CA|CO|CT|DC|DE|FL|GA|HI|IA|ID|IL|IN|KS|KY|LA|MA|MD|ME|MI|MN|' +
  'MO|MS|MT|NC|ND|NE|NH|NJ|NM|NV|NY|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VA|VT|WA|' +
  'WI|WV|WY|Alabama|Alaska|Arizona|Arkansas|California|Colorado|Connecticut|' +
  'Delaware|Florida|Georgia|Hawaii|Idaho|Illinois|Indiana|Iowa|Kansas|' +
  'Kentucky|Louisiana|Maine|Maryland|Massachusetts|Michigan|Minnesota|' +
  'Mississippi|Missouri|Montana|Nebraska|Nevada|New Hampshire|New Jersey|' +
  'New Mexico|New York|North Carolina|North Dakota|Ohio|Oklahoma|Oregon|' +
  'Pennsylvania|Rhode Island|South Carolina|South Dakota|Tennessee|Texas|' +
  'Utah|Vermont|Virginia|Washington|West Virginia|Wisconsin|Wyoming';
