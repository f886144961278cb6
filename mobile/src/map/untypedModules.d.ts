declare module 'd3-tile' {
  interface TileLayout {
    (transform: { k: number; x: number; y: number }): [x: number, y: number, z: number][] & {
      scale: number;
      translate: [number, number];
    };
    size(size: [number, number]): TileLayout;
    zoomDelta(delta: number): TileLayout;
  }

  export function tile(): TileLayout;
}

declare module '*.zip' {
  const assetModuleId: number;
  export default assetModuleId;
}
