#include "ShortcutKeys.h"

#include <utility>

namespace Sidehop {
namespace {

HHOOK messageHook = nullptr;
HWND observedWindow = nullptr;
ShortcutKeyHandler keyHandler;

void ReportShortcutKey(MSG const &message) {
  if (message.message != WM_KEYDOWN || GetAncestor(message.hwnd, GA_ROOT) != observedWindow) return;
  if (HIWORD(message.lParam) & KF_REPEAT) return;
  if (message.wParam == VK_RETURN) keyHandler(L"Enter");
  if (message.wParam == VK_ESCAPE) keyHandler(L"Escape");
}

// Unlike a keyboard hook, this sees a key that an input method consumes as VK_PROCESSKEY.
LRESULT CALLBACK ObserveMessage(int code, WPARAM wParam, LPARAM lParam) {
  if (code == HC_ACTION && (wParam & PM_REMOVE))
    ReportShortcutKey(*reinterpret_cast<MSG *>(lParam));
  return CallNextHookEx(nullptr, code, wParam, lParam);
}

} // namespace

void SetShortcutKeyHandler(HWND window, ShortcutKeyHandler handler) {
  observedWindow = window;
  keyHandler = std::move(handler);
  if (messageHook) return;
  messageHook = SetWindowsHookExW(WH_GETMESSAGE, ObserveMessage, nullptr, GetCurrentThreadId());
}

void RemoveShortcutKeyHandler() {
  if (messageHook) UnhookWindowsHookEx(std::exchange(messageHook, nullptr));
  keyHandler = nullptr;
}

} // namespace Sidehop
