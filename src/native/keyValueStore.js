import AsyncStorage from '@react-native-async-storage/async-storage';

// The library's batch methods reject with an array of errors.
function throwFirstError(errors) {
  throw Array.isArray(errors) ? errors[0] : errors;
}

/** @returns {KeyValueStore} */
export function createKeyValueStore() {
  return {
    getItem: key => AsyncStorage.getItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiRemove: keys => AsyncStorage.multiRemove(keys).catch(throwFirstError),

    async multiSet(entries) {
      // The library throws for an empty batch.
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries).catch(throwFirstError);
      }
    },
  };
}
