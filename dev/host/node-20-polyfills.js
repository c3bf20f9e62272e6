// Preloaded into the Expo CLI, which otherwise fails on Node 20 when it rebuilds a bundle.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};
