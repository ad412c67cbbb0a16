module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Tests mock the worklet runtime, and compiling worklets is a third of Jest's transform time.
    test: { presets: [["babel-preset-expo", { worklets: false, reanimated: false }]] },
  },
};
