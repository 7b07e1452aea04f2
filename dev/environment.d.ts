// Expo types every undeclared environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_GL_FLAGS?: string;
    CHROMIUM_PATH?: string;
    TILE_PACK?: string;
  }
}
