#include "MainWindow.h"

#include <commctrl.h>
#include <dwmapi.h>

#include <algorithm>

#include "../resource.h"

namespace Sidehop {
namespace {

// In device-independent pixels, with the window's frame.
constexpr POINT initialSize = {1040, 800};
constexpr POINT minSize = {400, 620};
// DWMWA_USE_IMMERSIVE_DARK_MODE, which only the headers of Windows 11 declare.
constexpr DWORD darkModeAttribute = 20;

std::wstring exitWarning;

POINT ScaleToPixels(HWND window, POINT size) {
  int dpi = static_cast<int>(GetDpiForWindow(window));
  return {
      MulDiv(size.x, dpi, USER_DEFAULT_SCREEN_DPI), MulDiv(size.y, dpi, USER_DEFAULT_SCREEN_DPI)};
}

void CenterInWorkArea(HWND window) {
  MONITORINFO monitor{};
  monitor.cbSize = sizeof(monitor);
  GetMonitorInfoW(MonitorFromWindow(window, MONITOR_DEFAULTTOPRIMARY), &monitor);
  RECT area = monitor.rcWork;
  POINT size = ScaleToPixels(window, initialSize);
  LONG width = std::min<LONG>(size.x, area.right - area.left);
  LONG height = std::min<LONG>(size.y, area.bottom - area.top);
  LONG left = (area.left + area.right - width) / 2;
  LONG top = (area.top + area.bottom - height) / 2;
  MoveWindow(window, left, top, width, height, FALSE);
}

void ApplySystemTheme(HWND window) {
  DWORD usesLightTheme = 1;
  DWORD byteCount = sizeof(usesLightTheme);
  RegGetValueW(
      HKEY_CURRENT_USER, L"Software\\Microsoft\\Windows\\CurrentVersion\\Themes\\Personalize",
      L"AppsUseLightTheme", RRF_RT_REG_DWORD, nullptr, &usesLightTheme, &byteCount);
  BOOL isDark = usesLightTheme == 0;
  DwmSetWindowAttribute(window, darkModeAttribute, &isDark, sizeof(isDark));
}

bool ConfirmExit(HWND window) {
  // A copy, because the dialog's message loop can call `SetExitWarning`.
  std::wstring message = exitWarning;
  UINT style = MB_YESNO | MB_ICONWARNING | MB_DEFBUTTON2;
  return message.empty() || MessageBoxW(window, message.c_str(), L"Sidehop", style) == IDYES;
}

LRESULT CALLBACK
HandleMessage(HWND window, UINT message, WPARAM wParam, LPARAM lParam, UINT_PTR, DWORD_PTR) {
  if (message == WM_CLOSE && !ConfirmExit(window)) return 0;
  if (message == WM_SETTINGCHANGE) ApplySystemTheme(window);
  LRESULT result = DefSubclassProc(window, message, wParam, lParam);
  if (message == WM_GETMINMAXINFO) {
    reinterpret_cast<MINMAXINFO *>(lParam)->ptMinTrackSize = ScaleToPixels(window, minSize);
  }
  return result;
}

} // namespace

void ConfigureMainWindow(HWND window) {
  HICON icon = LoadIconW(GetModuleHandleW(nullptr), MAKEINTRESOURCEW(IDI_APP_ICON));
  SendMessageW(window, WM_SETICON, ICON_BIG, reinterpret_cast<LPARAM>(icon));
  SetWindowSubclass(window, HandleMessage, 0, 0);
  ApplySystemTheme(window);
  CenterInWorkArea(window);
}

void SetExitWarning(std::wstring const &message) {
  exitWarning = message;
}

void RequestAttention(HWND window) {
  if (GetForegroundWindow() == window) return;
  FLASHWINFO request = {sizeof(FLASHWINFO), window, FLASHW_TRAY | FLASHW_TIMERNOFG, 0, 0};
  FlashWindowEx(&request);
}

} // namespace Sidehop
