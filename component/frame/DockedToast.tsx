export { ToastBar as DockedToast } from "./ToastBar";
