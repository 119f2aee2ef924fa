/** Metro resolves an asset import to a module id. */
declare module '*.db' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
