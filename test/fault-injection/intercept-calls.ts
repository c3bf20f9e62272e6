export function interceptStatements({ sqlDriver }, beforeCall) {
  async function openConnection(fileName) {
    const connection = await sqlDriver.openConnection(fileName);
    return {
      ...connection,
      async executeQuery(statement, parameters) {
        beforeCall();
        return connection.executeQuery(statement, parameters);
      },
    };
  }
  return { sqlDriver: { ...sqlDriver, openConnection } };
}

export function interceptSecureStoreWrites({ secureStore }, beforeCall) {
  const interceptedStore = { ...secureStore };
  for (const methodName of ['setItem', 'deleteItem', 'setBiometricItem', 'deleteBiometricItem']) {
    interceptedStore[methodName] = async (...parameters) => {
      beforeCall();
      return secureStore[methodName](...parameters);
    };
  }
  return { secureStore: interceptedStore };
}
