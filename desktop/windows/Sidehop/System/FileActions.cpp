#include "FileActions.h"

#include <shellapi.h>
#include <shlobj.h>

#include "Errors.h"

namespace Sidehop {
namespace {

// Identifies exactly one file. Given the path `report`, ShellExecute would also try `report.exe`.
struct ItemIdList {
  explicit ItemIdList(std::wstring const &path) {
    CheckHresult(
        SHParseDisplayName(path.c_str(), nullptr, &pointer, 0, nullptr), "SHParseDisplayName");
  }
  ItemIdList(ItemIdList const &) = delete;
  ~ItemIdList() { ILFree(pointer); }

  PIDLIST_ABSOLUTE pointer = nullptr;
};

} // namespace

bool OpenWithDefaultApp(HWND owner, std::wstring const &path) {
  ItemIdList item(path);
  SHELLEXECUTEINFOW request{};
  request.cbSize = sizeof(request);
  // SEE_MASK_FLAG_NO_UI hides error dialogs, but not the security prompts for a downloaded file.
  request.fMask = SEE_MASK_INVOKEIDLIST | SEE_MASK_NOASYNC | SEE_MASK_FLAG_NO_UI;
  request.hwnd = owner;
  request.lpIDList = item.pointer;
  request.nShow = SW_SHOWNORMAL;
  return ShellExecuteExW(&request) || GetLastError() == ERROR_CANCELLED;
}

void RevealInExplorer(std::wstring const &path) {
  ItemIdList item(path);
  CheckHresult(
      SHOpenFolderAndSelectItems(item.pointer, 0, nullptr, 0), "SHOpenFolderAndSelectItems");
}

} // namespace Sidehop
