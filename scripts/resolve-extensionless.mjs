export function resolve(specifier, context, nextResolve) {
  return nextResolve(specifier, context).catch(() =>
    nextResolve(`${specifier}.js`, context),
  );
}
