/**
 * Every native library in this app serves both platforms, so one that links on only one of them
 * has lost its podspec or its Gradle project.
 *
 * @param {object} config The output of `react-native config`.
 */
export function checkAutolinking({ project, dependencies }) {
  return ['android', 'ios'].flatMap(platform => {
    if (!project[platform]) {
      return [`the ${platform} project was not found`];
    }
    return Object.entries(dependencies)
      .filter(([, { platforms }]) => !platforms[platform])
      .map(([name]) => `${name} is not linked on ${platform}`);
  });
}
