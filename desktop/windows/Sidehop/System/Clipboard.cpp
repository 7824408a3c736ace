#include "Clipboard.h"

#include <cstring>

#include "Errors.h"

namespace Sidehop {
namespace {

constexpr int maxOpenAttempts = 10;
constexpr DWORD retryDelayMs = 20;

struct ClipboardLock {
  // Clipboard history and remote desktop open the clipboard briefly after every change.
  explicit ClipboardLock(HWND owner) {
    for (int attemptCount = 1; !OpenClipboard(owner); attemptCount++) {
      CheckWin32(attemptCount < maxOpenAttempts, "OpenClipboard");
      Sleep(retryDelayMs);
    }
  }
  ~ClipboardLock() { CloseClipboard(); }
};

} // namespace

std::wstring ReadClipboardText(HWND owner) {
  ClipboardLock lock(owner);
  HANDLE memory = GetClipboardData(CF_UNICODETEXT);
  if (!memory) return L"";
  auto characters = static_cast<wchar_t const *>(GlobalLock(memory));
  CheckWin32(characters != nullptr, "GlobalLock");
  // Another app wrote the text, so it may lack a terminator.
  std::wstring text(characters, wcsnlen(characters, GlobalSize(memory) / sizeof(wchar_t)));
  GlobalUnlock(memory);
  return text;
}

void WriteClipboardText(HWND owner, std::wstring const &text) {
  ClipboardLock lock(owner);
  CheckWin32(EmptyClipboard(), "EmptyClipboard");
  size_t byteCount = (text.size() + 1) * sizeof(wchar_t);
  HGLOBAL memory = GlobalAlloc(GMEM_MOVEABLE, byteCount);
  CheckWin32(memory != nullptr, "GlobalAlloc");
  std::memcpy(GlobalLock(memory), text.c_str(), byteCount);
  GlobalUnlock(memory);
  // On success, the system owns `memory`.
  bool isSuccess = SetClipboardData(CF_UNICODETEXT, memory) != nullptr;
  if (!isSuccess) GlobalFree(memory);
  CheckWin32(isSuccess, "SetClipboardData");
}

} // namespace Sidehop
