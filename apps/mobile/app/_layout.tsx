export { RootLayout as default } from "../src/shell/layouts/RootLayout";
