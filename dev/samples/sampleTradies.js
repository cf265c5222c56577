// Invented people. The numbers are from the ranges that Australia reserves for fiction.
// Columns: id, name, businessName, tradeIds, phone number, other fields.
// prettier-ignore
export const SAMPLE_TRADIE_ROWS = [
  ['aisha', 'Aisha Karim', 'Brightline Electrical', ['electrician'], '0491 570 006', {email: 'aisha@brightline.example', address: 'Marrickville', notes: 'Licensed for solar. Sends the compliance certificate the same day.', sourceType: 'contacts', sourceContactId: 'aisha'}],
  ['ben', 'Ben Okafor', 'Okafor & Sons', ['builder', 'carpenter'], '0491 570 313', {email: 'ben@okafor.example', website: 'https://okafor.example', address: '14 Tallow Lane, Petersham NSW 2049', notes: 'Books out three months ahead. Fixed-price quotes.'}],
  ['bill', 'Bill Hart', 'Hart Tiling', ['tiler'], '0491 570 737', {address: 'Ashfield'}],
  ['carla', 'Carla Rossi', 'Fresh Coat Painting', ['painter'], '0491 571 266', {email: 'carla@freshcoat.example', notes: 'Has our colour codes on file.'}],
  ['dev', 'Dev Patel', 'Coolflow Air', ['air-conditioning'], '0491 571 491', {website: 'https://coolflow.example', notes: 'Cheaper if booked before November.'}],
  ['emile', 'Émile Laurent', 'Laurent Joinery', ['carpenter'], '0491 571 804', {address: 'Leichhardt'}],
  ['grace', 'Grace Lin', 'Greenway Gardens', ['landscaper'], '0491 572 549', {notes: 'Recommended by Priya next door.'}],
  ['hamish', "Hamish O'Brien", 'Topline Roofing', ['roofer'], '0491 572 665', {}],
  ['ivy', 'Ivy Tran', 'Clearview Glass', ['glazier'], '0491 572 983', {email: 'ivy@clearview.example'}],
  ['marco', 'Marco Silva', null, [], '0491 573 770', {notes: 'Has a tipper truck. Rubbish removal on weekends.'}],
  ['mia', 'Mia Torres', 'Sentry Pest Control', ['pest-control'], '0491 573 087', {email: 'mia@sentry.example'}],
  ['noor', 'Noor Aziz', 'Flowright', ['plumber'], '0491 574 118', {notes: 'No call-out fee on weekdays.'}],
  ['sam', 'Sam Reed', 'Harbourside Plumbing', ['plumber'], '0491 574 632', {isFavourite: true, email: 'sam@harbourside.example', website: 'https://harbourside.example', address: 'Newtown', notes: 'Text first. Knows where the mains tap is.'}],
  ['tom', 'Tom Vella', 'Vella Bros', ['plumber'], '0491 575 254', {}],
  ['zoe', 'Zoë Núñez', 'True Line Tiles', ['tiler'], '0491 575 789', {email: 'zoe@trueline.example'}],
];
