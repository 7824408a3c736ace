#include "SingleInstance.h"

namespace Sidehop {
namespace {

constexpr wchar_t mutexName[] = L"Local\\Sidehop.Instance";
// The title does not identify the window: Explorer has the same one in the download directory.
constexpr wchar_t windowPropertyName[] = L"Sidehop.MainWindow";

BOOL CALLBACK ActivateIfMarked(HWND window, LPARAM) {
  if (!GetPropW(window, windowPropertyName)) return TRUE;
  if (IsIconic(window)) ShowWindowAsync(window, SW_RESTORE);
  SetForegroundWindow(GetLastActivePopup(window));
  return FALSE;
}

} // namespace

bool AcquireInstanceLock() {
  CreateMutexW(nullptr, FALSE, mutexName);
  return GetLastError() != ERROR_ALREADY_EXISTS;
}

void MarkInstanceWindow(HWND window) {
  SetPropW(window, windowPropertyName, window);
}

void ActivateFirstInstance() {
  EnumWindows(ActivateIfMarked, 0);
}

} // namespace Sidehop
