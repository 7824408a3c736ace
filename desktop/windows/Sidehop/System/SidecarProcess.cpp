#include "SidecarProcess.h"

#include <windows.h>

#include <shlobj.h>

#include <memory>
#include <mutex>

#include "Errors.h"

namespace Sidehop {
namespace {

constexpr DWORD maxPathLength = 32767;

struct HandleCloser {
  void operator()(HANDLE handle) const { CloseHandle(handle); }
};
using UniqueHandle = std::unique_ptr<void, HandleCloser>;

struct Pipe {
  UniqueHandle readEnd;
  UniqueHandle writeEnd;
};

struct Sidecar {
  UniqueHandle process;
  // The sidecar exits when this closes, which the system also does if the host crashes.
  UniqueHandle input;
  UniqueHandle output;
  std::string firstLine;
};

Pipe OpenPipe() {
  HANDLE readEnd = nullptr;
  HANDLE writeEnd = nullptr;
  CheckWin32(CreatePipe(&readEnd, &writeEnd, nullptr, 0), "CreatePipe");
  return {UniqueHandle(readEnd), UniqueHandle(writeEnd)};
}

HANDLE MakeInheritable(UniqueHandle const &handle) {
  CheckWin32(
      SetHandleInformation(handle.get(), HANDLE_FLAG_INHERIT, HANDLE_FLAG_INHERIT),
      "SetHandleInformation");
  return handle.get();
}

// The sidecar inherits the environment of this process.
void PrepareEnvironment() {
  // The user's options are meant for another Node, and can load code or prevent the start.
  SetEnvironmentVariableW(L"NODE_OPTIONS", nullptr);
  // After a failure, `downloadsPath` is null, which deletes the variable.
  PWSTR downloadsPath = nullptr;
  SHGetKnownFolderPath(FOLDERID_Downloads, KF_FLAG_DONT_VERIFY, nullptr, &downloadsPath);
  SetEnvironmentVariableW(L"SIDEHOP_DOWNLOADS_PATH", downloadsPath);
  CoTaskMemFree(downloadsPath);
}

// Closes the host's copies of `input` and `output`, so that a read ends when the child exits.
UniqueHandle CreateSidecarProcess(UniqueHandle input, UniqueHandle output) {
  std::wstring directory = GetAppDirectory() + L"\\Sidecar";
  std::wstring executablePath = directory + L"\\sidehop-engine.exe";
  wchar_t commandLine[] = L"sidehop-engine.exe main.cjs";
  UniqueHandle nullDevice(
      CreateFileW(L"NUL", GENERIC_WRITE, FILE_SHARE_WRITE, nullptr, OPEN_EXISTING, 0, nullptr));

  STARTUPINFOW startup{};
  startup.cb = sizeof(startup);
  startup.dwFlags = STARTF_USESTDHANDLES;
  startup.hStdInput = MakeInheritable(input);
  startup.hStdOutput = MakeInheritable(output);
  startup.hStdError = MakeInheritable(nullDevice);

  PrepareEnvironment();
  PROCESS_INFORMATION process{};
  CheckWin32(
      CreateProcessW(
          executablePath.c_str(), commandLine, nullptr, nullptr, TRUE, CREATE_NO_WINDOW, nullptr,
          directory.c_str(), &startup, &process),
      "CreateProcessW");
  CloseHandle(process.hThread);
  return UniqueHandle(process.hProcess);
}

std::string ReadLine(HANDLE pipe) {
  std::string line;
  while (true) {
    char character = 0;
    DWORD byteCount = 0;
    CheckWin32(ReadFile(pipe, &character, 1, &byteCount, nullptr), "ReadFile");
    if (character == '\n') return line;
    line.append(byteCount, character);
  }
}

Sidecar LaunchSidecar() {
  Pipe input = OpenPipe();
  Pipe output = OpenPipe();
  UniqueHandle process = CreateSidecarProcess(std::move(input.readEnd), std::move(output.writeEnd));
  std::string firstLine = ReadLine(output.readEnd.get());
  return {std::move(process), std::move(input.writeEnd), std::move(output.readEnd), firstLine};
}

bool IsRunning(Sidecar const &sidecar) {
  return sidecar.process && WaitForSingleObject(sidecar.process.get(), 0) == WAIT_TIMEOUT;
}

} // namespace

std::wstring GetAppDirectory() {
  std::wstring path(maxPathLength, L'\0');
  path.resize(GetModuleFileNameW(nullptr, path.data(), maxPathLength));
  return path.substr(0, path.rfind(L'\\'));
}

std::string StartSidecar() {
  static std::mutex mutex;
  static Sidecar sidecar;
  std::scoped_lock lock(mutex);
  if (!IsRunning(sidecar)) sidecar = LaunchSidecar();
  return sidecar.firstLine;
}

} // namespace Sidehop
