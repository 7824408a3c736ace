/** Text that the Windows and macOS hosts show in their own dialogs. */
export const desktopText = {
  exitWarning: 'A transfer is still running. Quit Sidehop and stop it?',
};
