#include "FileDialogs.h"

#include <shobjidl.h>
#include <wrl/client.h>

#include "Errors.h"

namespace Sidehop {
namespace {

using Microsoft::WRL::ComPtr;

constexpr COMDLG_FILTERSPEC mediaFilter = {
    L"Photos and videos",
    L"*.jpg;*.jpeg;*.png;*.gif;*.webp;*.heic;*.heif;*.avif;*.jxl;*.bmp;*.tif;*.tiff;"
    L"*.dng;*.arw;*.cr2;*.cr3;*.nef;*.orf;*.raf;*.rw2;"
    L"*.mp4;*.m4v;*.mov;*.mkv;*.webm;*.avi;*.wmv;*.3gp;*.mts;*.mpg;*.mpeg"};

std::vector<std::wstring> GetSelectedPaths(IFileOpenDialog *dialog) {
  ComPtr<IShellItemArray> items;
  CheckHresult(dialog->GetResults(items.GetAddressOf()), "IFileOpenDialog::GetResults");
  DWORD itemCount = 0;
  CheckHresult(items->GetCount(&itemCount), "IShellItemArray::GetCount");

  std::vector<std::wstring> paths;
  for (DWORD index = 0; index < itemCount; index++) {
    ComPtr<IShellItem> item;
    CheckHresult(items->GetItemAt(index, item.GetAddressOf()), "IShellItemArray::GetItemAt");
    PWSTR path = nullptr;
    CheckHresult(item->GetDisplayName(SIGDN_FILESYSPATH, &path), "IShellItem::GetDisplayName");
    paths.emplace_back(path);
    CoTaskMemFree(path);
  }
  return paths;
}

std::vector<std::wstring> ShowOpenDialog(
    HWND owner, FILEOPENDIALOGOPTIONS options, COMDLG_FILTERSPEC const *filter) {
  ComPtr<IFileOpenDialog> dialog;
  CheckHresult(
      CoCreateInstance(
          __uuidof(FileOpenDialog), nullptr, CLSCTX_INPROC_SERVER,
          IID_PPV_ARGS(dialog.GetAddressOf())),
      "CoCreateInstance");
  options |= FOS_FORCEFILESYSTEM | FOS_PATHMUSTEXIST | FOS_FILEMUSTEXIST | FOS_NOCHANGEDIR;
  CheckHresult(dialog->SetOptions(options), "IFileDialog::SetOptions");
  if (filter) CheckHresult(dialog->SetFileTypes(1, filter), "IFileDialog::SetFileTypes");

  HRESULT result = dialog->Show(owner);
  if (result == HRESULT_FROM_WIN32(ERROR_CANCELLED)) return {};
  CheckHresult(result, "IFileDialog::Show");
  return GetSelectedPaths(dialog.Get());
}

} // namespace

std::vector<std::wstring> PickFiles(HWND owner, bool isMediaOnly) {
  return ShowOpenDialog(owner, FOS_ALLOWMULTISELECT, isMediaOnly ? &mediaFilter : nullptr);
}

std::vector<std::wstring> PickDirectories(HWND owner, bool allowsMultiple) {
  FILEOPENDIALOGOPTIONS options = FOS_PICKFOLDERS;
  if (allowsMultiple) options |= FOS_ALLOWMULTISELECT;
  return ShowOpenDialog(owner, options, nullptr);
}

} // namespace Sidehop
