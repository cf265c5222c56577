export const createFakeClipboard = () => {
  const fake = {
    text: '',
    readText: async () => fake.text,
    writeText: text => {
      fake.text = text;
    },
  };
  return fake;
};
